import { useEffect, useId } from 'react';
import { Modal, Platform } from 'react-native';

import Toast from './Toast';
import { addModal, useModals } from '../../stores/modals';

/** A transparent Modal that is counted among the open ones. With `presented`, the navigator has made the modal. */
export default function Dialog({ label, onClose, presented, children, ...modal }) {
  const id = useId();
  const covered = useModals(({ open }) => open.slice(0, -1).includes(id));
  useEffect(() => addModal(id), [id]);

  const content = (
    <>
      {children}
      <Toast modalId={id} />
    </>
  );
  if (presented) return content;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A phone hides what a modal covers from the screen reader by itself.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onClose}
      {...modal}>
      {content}
    </Modal>
  );
}
