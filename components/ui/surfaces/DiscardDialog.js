import ConfirmDialog from './ConfirmDialog';

export default function DiscardDialog(props) {
  return (
    <ConfirmDialog
      isDestructive
      title="Discard what you typed?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
