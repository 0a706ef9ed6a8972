/**
 * Runs inside the WebView. It follows `ViewerCommand` and reports `ViewerEvent`.
 * It is a string because Hermes keeps no function source. Document text enters the DOM only as `textContent`.
 */
export const VIEWER_SCRIPT = `
const main = document.querySelector('main');
const nearbyPages = new Set();
let state;
let currentPageNumber;

function postEvent(event) {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function cloneTemplate(id) {
  return document.getElementById(id).content.firstElementChild.cloneNode(true);
}

function getPageUrl(page) {
  return state.pagesUrl + '/' + page.dataset.number;
}

function loadImage(page) {
  page.dataset.status = 'loading';
  page.querySelector('img').src = getPageUrl(page) + '/image';
}

async function loadText(page) {
  const response = await fetch(getPageUrl(page) + '/text');
  if (response.ok) page.querySelector('.text').textContent = await response.text();
}

// Images far from the screen are released, so that memory does not grow with the page count.
function releaseImage(page) {
  page.dataset.status = 'idle';
  page.querySelector('img').removeAttribute('src');
}

const pageObserver = new IntersectionObserver((entries) => {
  for (const { target: page, isIntersecting } of entries) {
    if (isIntersecting) {
      nearbyPages.add(page);
      // The delay skips the pages that a fast scroll passes.
      setTimeout(() => nearbyPages.has(page) && loadImage(page), page.dataset.number === '1' ? 0 : 120);
    } else if (nearbyPages.delete(page)) {
      releaseImage(page);
    }
  }
}, { root: document, rootMargin: '100% 0px' });

function createPage({ width, height, label }, index) {
  const page = cloneTemplate('page');
  page.dataset.number = index + 1;
  page.style.aspectRatio = width + ' / ' + height;
  page.querySelector('h2').textContent = label;

  const image = page.querySelector('img');
  image.onload = () => {
    page.dataset.status = 'loaded';
    postEvent({ type: 'rendered' });
    loadText(page).catch(() => (page.dataset.status = 'failed'));
  };
  image.onerror = () => (page.dataset.status = 'failed');

  const retryButton = page.querySelector('button');
  retryButton.textContent = state.retryLabel;
  retryButton.onclick = () => {
    loadImage(page);
    postEvent({ type: 'retry' });
  };
  pageObserver.observe(page);
  return page;
}

function addOverlay({ pageNumber, x, y, width, height, variant, text, drawing }) {
  const page = main.children[pageNumber - 1];
  const overlay = cloneTemplate(drawing ? 'drawing' : 'label');
  overlay.classList.add(variant);
  overlay.style.inset = [y, 1 - x - width, 1 - y - height, x].map((fraction) => fraction * 100 + '%').join(' ');
  if (drawing) {
    overlay.setAttribute('aria-label', text);
    overlay.querySelector('svg').setAttribute('viewBox', drawing.viewBox);
    overlay.querySelector('path').setAttribute('d', drawing.path);
  } else {
    overlay.style.setProperty('--text-length', text.length);
    overlay.firstElementChild.textContent = text;
  }
  page.append(overlay);
}

function setZoom(zoom) {
  const root = document.documentElement;
  const centerFraction = (scrollY + innerHeight / 2) / root.scrollHeight;
  const isAtTop = scrollY === 0;
  main.style.width = zoom * 100 + '%';
  scrollTo(0, isAtTop ? 0 : centerFraction * root.scrollHeight - innerHeight / 2);
}

function reportCurrentPage() {
  // The reference line moves down the screen as the document scrolls, so that the first and last pages are reachable.
  const scrollRange = document.documentElement.scrollHeight - innerHeight;
  const referenceY = scrollRange > 0 ? (innerHeight * scrollY) / scrollRange : 0;
  const passedPageCount = [...main.children].filter((page) => page.offsetTop <= scrollY + referenceY).length;
  const pageNumber = Math.max(passedPageCount, 1);
  if (pageNumber !== currentPageNumber) postEvent({ type: 'pageChanged', pageNumber });
  currentPageNumber = pageNumber;
}

function applyState(nextState) {
  const previousState = state;
  state = nextState;
  document.documentElement.style.background = state.backgroundColor;
  if (!previousState) main.append(...state.pages.map(createPage));
  if (state.zoom !== previousState?.zoom) setZoom(state.zoom);
  if (state.pagesUrl !== previousState?.pagesUrl) {
    [...nearbyPages].filter((page) => page.dataset.status !== 'loaded').forEach(loadImage);
  }
  main.querySelectorAll('.overlay').forEach((overlay) => overlay.remove());
  state.overlays.forEach(addOverlay);
  reportCurrentPage();
}

function showNextOwnField() {
  const fields = [...main.querySelectorAll('.own')];
  const fieldBelow = fields.find((field) => field.getBoundingClientRect().top > innerHeight * 0.9);
  (fieldBelow ?? fields[0]).scrollIntoView({ block: 'center', inline: 'center' });
}

// Android dispatches the event on the document, where only a capturing listener sees it.
addEventListener('message', ({ data }) => {
  const command = JSON.parse(data);
  if (command.type === 'update') applyState(command);
  if (command.type === 'showOwnField') showNextOwnField();
}, true);
addEventListener('scroll', reportCurrentPage, { passive: true });
postEvent({ type: 'ready' });
`;
