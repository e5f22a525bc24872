// Keeps each element with a data-live attribute current, and leaves the forms around it alone.
const REFRESH_INTERVAL_MS = 2000;

async function refreshLiveElements() {
  const response = await fetch(location.href);
  if (!response.ok) return;
  const latestDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  const latestElements = latestDocument.querySelectorAll('[data-live]');
  document.querySelectorAll('[data-live]').forEach((element, index) => {
    if (!element.isEqualNode(latestElements[index])) element.replaceWith(latestElements[index]);
  });
}

if (document.querySelector('[data-live]')) setInterval(refreshLiveElements, REFRESH_INTERVAL_MS);
