import {type ReactElement, useState} from 'react';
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
  return (
    <WebView
      source={{uri}}
      aria-label={title}
      originWhitelist={ASK_ABOUT_EVERY_ADDRESS}
      onShouldStartLoadWithRequest={request => mayLoad(request.url)}
      // Android would hand a new window's address to the system too.
      onOpenWindow={({nativeEvent: {targetUrl}}) => mayLoad(targetUrl) && setUri(targetUrl)}
      onMessage={({nativeEvent}) => onMessage(nativeEvent.data, nativeEvent.url)}
      onLoad={onLoad}
      onError={onFail}
      onHttpError={onFail}
      onRenderProcessGone={onFail}
      onContentProcessDidTerminate={onFail}
    />
  );
}
