// Keeps each [data-live] region current. The socket sends only a version; htmx fetches the page again.

const MIN_REFRESH_INTERVAL_MS = 1000;
// Relative times and last-synced times change without a new version.
const POLL_INTERVAL_MS = 60_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const FOCUSABLE_SELECTOR = 'a[href], button, [tabindex]';

const indicator = document.getElementById('live-indicator');
let knownVersion = Number(indicator.dataset.version);
let isStale = false;
let isRefreshing = false;

function isBeingEdited(region) {
  return region.querySelector('[data-is-edited], dialog[open], :is(input, select, textarea):focus') !== null;
}

async function requestRefresh() {
  isStale = true;
  if (isRefreshing || document.hidden) {
    return;
  }
  isStale = false;
  isRefreshing = true;
  const selectOOB = [...document.querySelectorAll('[data-live]')].map(region => `#${region.id}`).join(',');
  // With a fragment, htmx would scroll to it after each refresh.
  const url = location.pathname + location.search;
  await Promise.allSettled([
    htmx.ajax('GET', url, { source: indicator, target: indicator, swap: 'none', selectOOB }),
    new Promise(resolve => setTimeout(resolve, MIN_REFRESH_INTERVAL_MS)),
  ]);
  isRefreshing = false;
  if (isStale) {
    void requestRefresh();
  }
}

function connectSocket(failureCount = 0) {
  const socket = new WebSocket(location.origin.replace('http', 'ws') + indicator.dataset.socketPath);
  let hasConnected = false;
  socket.addEventListener('message', ({ data }) => {
    hasConnected = true;
    indicator.dataset.state = 'live';
    const { version } = JSON.parse(data);
    if (version !== knownVersion) {
      knownVersion = version;
      void requestRefresh();
    }
  });
  socket.addEventListener('close', () => {
    indicator.dataset.state = 'offline';
    const nextFailureCount = hasConnected ? 0 : failureCount + 1;
    const delayMs = Math.min(1000 * 2 ** nextFailureCount, MAX_RECONNECT_DELAY_MS);
    setTimeout(() => connectSocket(nextFailureCount), delayMs);
  });
}

/** Focuses the element with the same index once `region` has been replaced. */
function preserveFocus(region) {
  const index = [...region.querySelectorAll(FOCUSABLE_SELECTOR)].indexOf(document.activeElement);
  const label = document.activeElement.textContent;
  queueMicrotask(() => {
    const element = document.getElementById(region.id).querySelectorAll(FOCUSABLE_SELECTOR)[index];
    // A different label means a different action, which Enter must not trigger.
    if (element?.textContent === label) {
      element.focus({ preventScroll: true });
    }
  });
}

document.addEventListener('input', ({ target }) => {
  target.closest('form[method=post]')?.setAttribute('data-is-edited', '');
});

document.addEventListener('htmx:oobBeforeSwap', ({ detail }) => {
  detail.shouldSwap = !isBeingEdited(detail.target);
  if (detail.shouldSwap) {
    preserveFocus(detail.target);
  }
});

indicator.addEventListener('htmx:beforeSwap', ({ detail }) => {
  if (new URL(detail.xhr.responseURL).search !== location.search) {
    // A filter changed while the request was in flight.
    detail.shouldSwap = false;
    isStale = true;
  }
});

document.addEventListener('visibilitychange', () => {
  if (isStale) {
    void requestRefresh();
  }
});

setInterval(requestRefresh, POLL_INTERVAL_MS);
connectSocket();
