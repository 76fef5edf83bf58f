import { Badge } from '../ui';

export default function AiBadge() {
  return <Badge tone="accent" icon="sparkles" label="AI-generated" />;
}
