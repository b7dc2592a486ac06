import type {ReactElement} from 'react';
import type {WebPageProps} from '../../src/device/paying';

const fill = {flex: 1, minHeight: 0, border: 0};

/** A frame that gives its page what a phone's web view does: a bridge, and a say over its links. */
export function WebPage({
  url,
  title,
  mayLoad,
  onMessage,
  onLoad,
  onFail,
}: WebPageProps): ReactElement {
  // Every page comes from this server, which the browser may know as localhost or as 127.0.0.1.
  const {pathname, search} = new URL(url);

  function connect({contentDocument: page}: HTMLIFrameElement): void {
    if (page?.contentType !== 'text/html' || !page.defaultView) {
      return onFail();
    }
    Object.assign(page.defaultView, {
      ReactNativeWebView: {postMessage: (data: string) => onMessage(data, url)},
    });
    page.addEventListener('click', event => {
      const link = (event.target as Element).closest('a');
      if (link && !event.defaultPrevented && !mayLoad(link.href)) {
        event.preventDefault();
      }
    });
    onLoad();
  }

  return (
    <iframe
      title={title}
      src={pathname + search}
      style={fill}
      onLoad={event => connect(event.currentTarget)}
    />
  );
}
