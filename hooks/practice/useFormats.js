import {
  getFormatGroup,
  listFormats,
  upsertFormats,
} from '../../domain/timer/formats/formatList.js';
import useStoredSetting from '../useStoredSetting';
import usePracticeSettings from './usePracticeSettings';

const SAVED_FORMATS_SETTING = {
  key: 'practice:formats',
  defaultValue: [],
  isValid: (formats) => formats.every((format) => format.slots.length > 0),
};

/** The built-in formats with the user's edits, the user's own formats, and the selected one. */
export default function useFormats() {
  const {
    value: savedFormats,
    setValue: setSavedFormats,
    isLoaded,
  } = useStoredSetting(SAVED_FORMATS_SETTING);
  const { settings, updateSettings, isLoaded: areSettingsLoaded } = usePracticeSettings();
  const formats = listFormats(savedFormats);
  const isCustom = ({ id }) => getFormatGroup(id) === 'custom';

  return {
    formats,
    selectedFormat: formats.find(({ id }) => id === settings.formatId) ?? formats[0],
    editedFormatIds: savedFormats.filter((format) => !isCustom(format)).map(({ id }) => id),
    isLoaded: isLoaded && areSettingsLoaded,
    selectFormat: (formatId) => updateSettings({ formatId }),
    saveFormat: (format) => setSavedFormats(upsertFormats(savedFormats, [format])),
    /** Deletes a custom format, or restores a built-in one. */
    removeSavedFormat: (formatId) =>
      setSavedFormats(savedFormats.filter(({ id }) => id !== formatId)),
    restoreDefaults: () => setSavedFormats(savedFormats.filter(isCustom)),
  };
}
