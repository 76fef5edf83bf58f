import { CARD_GAP } from '../../../styles/metrics';

const FORM_STYLE = { display: 'flex', flexDirection: 'column', gap: CARD_GAP };

/** Password managers pair the username and the password of one form element. */
export default function FormContainer({ children }) {
  return (
    <form noValidate style={FORM_STYLE} onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  );
}
