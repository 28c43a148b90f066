import { useImperativeHandle, useState } from 'react';

/** The library's own mock always draws a modal's children; this one does so only while it is presented. */
function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  return isPresented ? children : null;
}

/** The library's own mock leaves out the handle. */
function BottomSheet({ ref, handleComponent: Handle, children }) {
  useImperativeHandle(ref, () => ({ snapToIndex() {} }));

  return (
    <>
      <Handle />
      {children}
    </>
  );
}

module.exports = {
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  default: BottomSheet,
  BottomSheetModal,
  useBottomSheetScrollableCreator: () => undefined,
};
