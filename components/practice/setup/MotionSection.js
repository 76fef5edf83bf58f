import { MAX_TYPED_MOTION_LENGTH } from '../../../domain/schemas/practice.js';
import { Section } from '../../layout';
import { Button, SegmentedControl, TextField } from '../../ui';
import PracticeMotionCard from '../PracticeMotionCard';
import ListMotionPicker from './ListMotionPicker';
import RandomMotionPicker from './RandomMotionPicker';

const SOURCE_OPTIONS = [
  { value: 'random', label: 'Random' },
  { value: 'list', label: 'My lists' },
  { value: 'typed', label: 'Type' },
  { value: 'none', label: 'None' },
];

/** `choice` is the result of useMotionChoice. */
export default function MotionSection({ choice }) {
  const { source } = choice;
  if (source === 'chosen') {
    return (
      <Section title="Motion">
        <PracticeMotionCard isHero motion={choice.motion}>
          <Button
            isCompact
            variant="outline"
            icon="swap-horizontal"
            label="Change"
            aria-label="Change the motion"
            onPress={choice.clearChosenMotion}
          />
        </PracticeMotionCard>
      </Section>
    );
  }
  return (
    <Section title="Motion">
      <SegmentedControl
        label="Motion source"
        options={SOURCE_OPTIONS}
        value={source}
        onChange={choice.selectSource}
      />
      {source === 'random' && <RandomMotionPicker draw={choice.randomDraw} />}
      {source === 'list' && <ListMotionPicker draw={choice.listDraw} />}
      {source === 'typed' && (
        <TextField
          multiline
          label="Your motion"
          placeholder="This House would…"
          maxLength={MAX_TYPED_MOTION_LENGTH}
          value={choice.typedText}
          onChangeText={choice.setTypedText}
        />
      )}
    </Section>
  );
}
