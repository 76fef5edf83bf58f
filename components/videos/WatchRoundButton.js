export default function WatchRoundButton() {
  return null;
}
