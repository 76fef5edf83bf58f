import Typography from './Typography';

/** The line above a list that counts its items, or says what a search still needs. */
export default function ListStatus(props) {
  return <Typography aria-live="polite" variant="chip" color="secondary" {...props} />;
}
