import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { reportFormSchema } from '../../domain/schemas/ai.js';
import { IconButton } from '../ui';
import ReportSheet from './ReportSheet';

/** Reports the argument set or generated motion `outputId`. */
export default function ReportButton({ outputId, label, style }) {
  const [isOpen, setIsOpen] = useState(false);
  // The form outlives the sheet, so closing the sheet keeps a typed note.
  const form = useForm({ resolver: zodResolver(reportFormSchema), defaultValues: { note: '' } });
  return (
    <>
      <IconButton
        icon="flag-outline"
        size={20}
        color="faint"
        label={label}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && <ReportSheet outputId={outputId} form={form} onClose={() => setIsOpen(false)} />}
    </>
  );
}
