export default function NewMotionsBanner() {
  return null;
}
