/** Only the web build offers to open a link in the app. */
export default function OpenInAppButton() {
  return null;
}
