export default function SaveMotionButton() {
  return null;
}
