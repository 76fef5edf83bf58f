import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../domain/display.js';
import { Banner, RadioChips } from '../../ui';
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
  const options = draw.lists.map(({ id, name, motions }) => ({
    value: id,
    label: name,
    detail: formatCount(motions.length, 'motion'),
  }));
  return (
    <>
      <RadioChips
        label="Saved list"
        options={options}
        value={draw.selectedList.id}
        onChange={draw.selectList}
      />
      <DrawnMotion draw={draw} />
    </>
  );
}
