/** Returns the time of day of `timestamp`, in the device's time zone and clock style. */
export default function formatLocalTime(timestamp) {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
