import { View } from 'react-native';
import { formatCount, formatDate, joinDetails } from '../../../domain/display.js';
import { formatTabUrl } from '../../../domain/tabs/tabAddress.js';
import { WrapRow } from '../../layout';
import { Badge, Card, Typography } from '../../ui';

export default function ReviewQueueCard({ review, isSelected, onPress }) {
  const { name, url, isUpdate, motionCount, createdAt } = review;
  return (
    <Card role="link" aria-current={isSelected} isSelected={isSelected} onPress={onPress}>
      <View>
        <Typography variant="cardTitle">{name}</Typography>
        <Typography variant="caption" color="faint">
          {formatTabUrl(url)}
        </Typography>
      </View>
      <WrapRow>
        <Badge label={isUpdate ? 'Changed' : 'New'} tone={isUpdate ? 'gold' : 'accent'} />
        <Typography variant="caption" color="faint">
          {joinDetails([formatCount(motionCount, 'motion'), `Read ${formatDate(createdAt)}`])}
        </Typography>
      </WrapRow>
    </Card>
  );
}
