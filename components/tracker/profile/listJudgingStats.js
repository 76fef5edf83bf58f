export default function listJudgingStats({ chair, panellist, trainee }) {
  return [
    { label: 'Chair', value: chair },
    { label: 'Panellist', value: panellist },
    { label: 'Trainee', value: trainee },
  ];
}
