export default function PracticeMotionButton() {
  return null;
}
