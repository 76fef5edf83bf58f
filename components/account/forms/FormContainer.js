import { View } from 'react-native';
import { CARD_GAP } from '../../../styles/metrics';

export default function FormContainer({ children }) {
  return <View style={{ gap: CARD_GAP }}>{children}</View>;
}
