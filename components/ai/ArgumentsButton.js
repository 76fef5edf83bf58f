export default function ArgumentsButton() {
  return null;
}
