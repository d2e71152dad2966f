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

/**
 * The app's one store, except that it tells a screen of changes only while that screen is in view.
 * Samples change the store every second, and rendering them unseen would drain the battery.
 *
 * The navigator's `freezeOnBlur` does not do this. The stack never freezes the screen just beneath
 * the top one, which is often the dashboard. Nor is the top one frozen while a hike is recorded on
 * a locked phone.
 */
function useStoreInView() {
  const store = useStore<RootState>();
  const navigation = useNavigation();

  return useMemo(() => {
    function subscribe(listener: () => void) {
      let wasInFront = true;
      const stopChanges = store.subscribe(() => {
        const isInFront = selectIsInFront(store.getState());
        // A screen is still told that the app has left, so that it can stop its sensors.
        const hasJustLeft = wasInFront && !isInFront;
        wasInFront = isInFront;
        if (navigation.isFocused() && (isInFront || hasJustLeft)) listener();
      });
      // A screen that comes back into view catches up.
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
  const store = useStoreInView();
  return (
    <Provider store={store}>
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
