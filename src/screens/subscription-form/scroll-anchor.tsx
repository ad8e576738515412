import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';

import type { FormFieldName } from '@/domain/form/form-schema';

interface ScrollRequest {
  fieldName: FormFieldName;
  scrollToView: (view: ViewInstance) => void;
}

interface ScrollAnchorProps {
  fieldName: FormFieldName;
  children: ReactNode;
}

export const ScrollRequestContext = createContext<ScrollRequest | null>(null);

/** Handles a request for `fieldName`, also when it mounts later, inside the disclosure. */
export function ScrollAnchor({ fieldName, children }: ScrollAnchorProps): ReactElement {
  const request = use(ScrollRequestContext);
  const viewRef = useRef<ViewInstance>(null);

  useEffect(() => {
    if (request?.fieldName === fieldName && viewRef.current) request.scrollToView(viewRef.current);
  }, [request, fieldName]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
