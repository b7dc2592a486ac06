import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback, useRef, useState} from 'react';
import {BackHandler} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebPageProps} from '../paying';

// The library hands any address outside this list to the system, whatever its scheme.
const ASK_ABOUT_EVERY_ADDRESS = ['*'];

export function WebPage({
  url,
  title,
  mayLoad,
  onMessage,
  onLoad,
  onFail,
}: WebPageProps): ReactElement {
  const [uri, setUri] = useState(url);
  const [canGoBack, setCanGoBack] = useState(false);
  const view = useRef<WebView>(null);
  // Android's Back steps through a gateway's pages before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      if (!canGoBack) {
        return;
      }
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        view.current?.goBack();
        return true;
      });
      return () => back.remove();
    }, [canGoBack]),
  );
  return (
    <WebView
      ref={view}
      source={{uri}}
      aria-label={title}
      originWhitelist={ASK_ABOUT_EVERY_ADDRESS}
      onShouldStartLoadWithRequest={request => mayLoad(request.url)}
      // Android would hand a new window's address to the system too.
      onOpenWindow={({nativeEvent: {targetUrl}}) => mayLoad(targetUrl) && setUri(targetUrl)}
      onMessage={({nativeEvent}) => onMessage(nativeEvent.data, nativeEvent.url)}
      onNavigationStateChange={page => setCanGoBack(page.canGoBack)}
      onLoad={onLoad}
      onError={onFail}
      onHttpError={onFail}
      onRenderProcessGone={onFail}
      onContentProcessDidTerminate={onFail}
    />
  );
}
