import useStoredSetting from '../useStoredSetting';

const DEFAULT_SETTINGS = {
  formatId: 'BP',
  mode: 'auto',
  motionSource: 'random',
  hasPrep: false,
  isMuted: false,
  countsUp: false,
};

const PRACTICE_SETTING = {
  key: 'settings:practice',
  defaultValue: {},
  isValid: (stored) =>
    Object.entries(DEFAULT_SETTINGS).every(
      ([name, value]) => !(name in stored) || typeof stored[name] === typeof value,
    ),
};

/** The choices that are remembered from one round to the next. */
export default function usePracticeSettings() {
  const { value, setValue, isLoaded } = useStoredSetting(PRACTICE_SETTING);
  return {
    settings: { ...DEFAULT_SETTINGS, ...value },
    updateSettings: (changes) => setValue({ ...value, ...changes }),
    isLoaded,
  };
}
