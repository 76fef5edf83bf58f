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
    Object.entries(stored).every(([name, value]) => typeof value === typeof DEFAULT_SETTINGS[name]),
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
