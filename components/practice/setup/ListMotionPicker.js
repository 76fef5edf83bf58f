import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../domain/display.js';
import { WrapRow } from '../../layout';
import { Banner, Chip } from '../../ui';
import DrawnMotion from './DrawnMotion';

export default function ListMotionPicker({ draw }) {
  const navigation = useNavigation();
  if (!draw.motion) {
    return (
      <Banner
        icon="bookmark-outline"
        message="Save motions to a list, then draw from it here."
        action={{ label: 'Browse', onPress: () => navigation.navigate('Motions') }}
      />
    );
  }
  return (
    <>
      <WrapRow role="radiogroup" aria-label="Saved list">
        {draw.lists.map(({ id, name, motions }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            detail={formatCount(motions.length, 'motion')}
            isSelected={id === draw.selectedList.id}
            onPress={() => draw.selectList(id)}
          />
        ))}
      </WrapRow>
      <DrawnMotion draw={draw} />
    </>
  );
}
