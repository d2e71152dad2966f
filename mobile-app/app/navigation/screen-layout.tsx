import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider, useStore } from 'react-redux';
import { logError, selectIsInFront } from '@/features/shared';
import { useAppDispatch } from '@/features/shared/hooks/use-store';
import { BrokenScreen } from '../screens/broken-screen';
import type { RootState } from '../store-types';

interface ScreenLayoutProps {
  children: ReactNode;
}

/** The store as one screen hears it: silent while the screen is out of view. */
function useStoreInView() {
  const store = useStore<RootState>();
  const navigation = useNavigation();

  return useMemo(() => {
    function subscribe(listener: () => void) {
      let wasInFront = true;
      const stopChanges = store.subscribe(() => {
        const isInFront = selectIsInFront(store.getState());
        // A screen still hears that the app has left, so that it can stop its sensors.
        if (navigation.isFocused() && (isInFront || wasInFront)) listener();
        wasInFront = isInFront;
      });
      const stopFocus = navigation.addListener('focus', listener);
      return () => {
        stopChanges();
        stopFocus();
      };
    }
    return { ...store, subscribe };
  }, [store, navigation]);
}

function ScreenLayout({ children }: ScreenLayoutProps) {
  const dispatch = useAppDispatch();
  return (
    <Provider store={useStoreInView()}>
      <ErrorBoundary
        FallbackComponent={BrokenScreen}
        onError={(error) => dispatch(logError('A screen failed', error))}
      >
        {children}
      </ErrorBoundary>
    </Provider>
  );
}

/** Goes around each screen: one out of view does not render, and one that throws takes no other with it. */
export const screenLayout = ({ children }: ScreenLayoutProps) => (
  <ScreenLayout>{children}</ScreenLayout>
);
