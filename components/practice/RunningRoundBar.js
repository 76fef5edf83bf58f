export default function RunningRoundBar() {
  return null;
}
