import useStoredSetting from '../../useStoredSetting';

const CHOSEN_MOTION_SETTING = {
  key: 'practice:chosenMotion',
  defaultValue: null,
  isValid: (motion) => typeof motion?.text === 'string',
};

/** The motion that "Practice with this" sent to Setup, or null. */
export default function useChosenMotion() {
  const { value, setValue } = useStoredSetting(CHOSEN_MOTION_SETTING);
  return { chosenMotion: value, setChosenMotion: setValue };
}
