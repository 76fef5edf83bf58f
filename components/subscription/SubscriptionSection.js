export default function SubscriptionSection() {
  return null;
}
