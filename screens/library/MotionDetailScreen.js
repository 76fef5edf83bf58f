import { Page } from '../../components/layout';
import MotionDetail from '../../components/motions/MotionDetail';
import { useMotionPreview } from '../../hooks/library/useOpenMotion';

export default function MotionDetailScreen({ route }) {
  const { motionId } = route.params;
  const preview = useMotionPreview(motionId);
  return (
    <Page title="Motion">
      <MotionDetail key={motionId} motionId={motionId} preview={preview} />
    </Page>
  );
}
