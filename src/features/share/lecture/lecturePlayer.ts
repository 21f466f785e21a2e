/**
 * The style, controls and script of a shared lecture. They run in the recipient's browser, and Hermes
 * keeps no function source, so they are strings. Without scripts, the file still shows every page.
 */
import { LINE_HEIGHT_EM, PADDING_EM } from '../../../domain/items/textBox';
import {
  FUTURE_HIGHLIGHT_OPACITY,
  FUTURE_ITEM_OPACITY,
} from '../../../domain/rendering/displayList';
import { PLAYBACK_RATES } from '../../../documents/recording/Review';
import { TEXT_FONT_SIZE_PX } from './MarkupPainter';

/** The JSON of the `data-timeline` attribute. Its times run through all of the recordings. */
export interface PlayerTimeline {
  readonly clips: readonly { readonly startMs: number; readonly durationMs: number }[];
  /** Ascending by `startMs`. */
  readonly visits: readonly { readonly startMs: number; readonly elementId: string }[];
  readonly flagTimesMs: readonly number[];
}

/** Forbids every request. */
export const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; media-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'";

export const PLAYER_STYLE = `
:root{color-scheme:light dark;--canvas:#d3dcd1;--surface:#fafcf8;--text:#14211a;--muted:#4c5d53;--accent:#14523c;--on-accent:#fff;--soft:#cde3d3;--flag:#b3261e}
@media(prefers-color-scheme:dark){:root{--canvas:#0a0f0d;--surface:#1b2520;--text:#e7efe7;--muted:#a1b3a7;--accent:#8fd5b2;--on-accent:#06281b;--soft:#22463a;--flag:#ff9c92}}
*{box-sizing:border-box}
html{scroll-padding:8px 0 130px;-webkit-text-size-adjust:100%}
body{margin:0;background:var(--canvas);color:var(--text);font:16px/22px system-ui,sans-serif}
main{max-width:960px;margin:auto;padding:8px 8px 140px}
h1,h2{margin:16px 8px 8px;font:600 22px/28px Georgia,serif;overflow-wrap:anywhere}
h2{margin-top:32px}
main>p{margin:0 8px 12px;color:var(--muted);font-size:14px}
nav{display:flex;flex-wrap:wrap;gap:8px;margin:0 8px 12px}
nav button{background:var(--surface);overflow-wrap:anywhere}
section{margin-bottom:8px}
section>svg{display:block;width:100%;background:#fff;box-shadow:0 1px 3px #0003;stroke-linecap:round;stroke-linejoin:round}
section>p{margin:8px 0;padding:8px 12px;border-radius:14px;background:var(--surface);white-space:pre-wrap;overflow-wrap:anywhere}
foreignObject{overflow:visible}
foreignObject div{width:fit-content;padding:${PADDING_EM}em;font:${TEXT_FONT_SIZE_PX}px/${LINE_HEIGHT_EM} "Noto Sans",Arial,sans-serif;white-space:pre-wrap;overflow-wrap:break-word;unicode-bidi:plaintext}
.multiply{mix-blend-mode:multiply}
.screen{mix-blend-mode:screen}
[data-time]{cursor:pointer}
.future{opacity:${FUTURE_ITEM_OPACITY}}
.future:has(.multiply){opacity:${FUTURE_HIGHLIGHT_OPACITY}}
footer{position:fixed;inset:auto 0 0;padding:4px 12px calc(8px + env(safe-area-inset-bottom));background:var(--surface);box-shadow:0 -1px 6px #0003}
footer>*{max-width:944px;margin:auto}
audio[controls]{display:block;width:100%}
#controls:not([hidden]){display:grid;grid-template-columns:auto 1fr auto;align-items:center;gap:0 12px}
#track{position:relative;grid-column:1/-1}
#track input{display:block;width:100%;height:44px;margin:0;accent-color:var(--accent)}
#track i{position:absolute;top:0;color:var(--flag);font:14px/14px sans-serif;pointer-events:none}
#time{font-variant-numeric:tabular-nums}
button,select{min-height:44px;padding:0 16px;border:0;border-radius:14px;background:var(--soft);color:var(--text);font:600 15px system-ui,sans-serif;cursor:pointer}
select{appearance:none;text-align:center}
#play{width:88px;background:var(--accent);color:var(--on-accent)}
#failure{padding:8px 0;color:var(--flag)}
#definitions{position:absolute;width:0;height:0}
@media print{footer,nav{display:none}.future{opacity:1!important}}`;

export const PLAYER_CONTROLS = `
<p id="failure" role="alert" hidden>This browser can’t play the recording. Try another one.</p>
<div id="controls" hidden>
<div id="track"><input type="range" aria-label="Playback position" value="0"></div>
<button id="play">Play</button><span id="time"></span>
<select aria-label="Speed">${PLAYBACK_RATES.map((rate) => `<option value="${rate}"${rate === 1 ? ' selected' : ''}>${rate}×</option>`).join('')}</select>
</div>`;

export const PLAYER_SCRIPT = `
'use strict';
const TAP_RADIUS_PX = 22;
const find = (selector) => document.querySelector(selector);
const { clips, visits, flagTimesMs } = JSON.parse(find('[data-timeline]').dataset.timeline);
const [audio, slider, speed, playButton] = ['audio', 'input', 'select', '#play'].map(find);
const templates = [...document.querySelectorAll('template')];
const sources = [audio, ...templates.map(({ content }) => content.firstChild)].map((element) => element.getAttribute('src'));
const durationMs = clips.reduce((sumMs, clip) => sumMs + clip.durationMs, 0);
const entries = [...document.querySelectorAll('[data-time]')]
  .map((element) => ({ element, startMs: Number(element.dataset.time) }))
  .sort((first, second) => first.startMs - second.startMs);
let clipIndex = 0;
let shownCount = entries.length;
let currentVisit;
let isFollowing = false;
let frameId;

function countStarted(list, timeMs) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (list[middle].startMs <= timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

function formatTime(timeMs) {
  return new Date(timeMs).toISOString().slice(11, 19).replace(/^0(0:0?)?/, '');
}

/** A text box overflows its SVG element. */
function getBounds(element) {
  return (element.querySelector('div') || element).getBoundingClientRect();
}

function getViewHeight() {
  return find('footer').getBoundingClientRect().top;
}

function isOnScreen(element) {
  const { top, bottom } = element.getBoundingClientRect();
  return bottom > 0 && top < getViewHeight();
}

function followLecture(timeMs, hasNewEntry) {
  const visit = visits[countStarted(visits, timeMs) - 1];
  if (!visit) return;
  const isNewVisit = visit !== currentVisit;
  if (isNewVisit && currentVisit && isOnScreen(find('#' + currentVisit.elementId))) isFollowing = true;
  currentVisit = visit;
  if (!isFollowing || !(isNewVisit || hasNewEntry)) return;
  const page = find('#' + visit.elementId);
  const entry = entries[shownCount - 1];
  if (entry && entry.startMs >= visit.startMs && page.contains(entry.element)) {
    const { top, bottom } = getBounds(entry.element);
    if (top < 0 || bottom > getViewHeight()) scrollBy(0, (top + bottom - getViewHeight()) / 2);
  } else if (isNewVisit) page.scrollIntoView();
}

function render() {
  const timeMs = clips[clipIndex].startMs + Math.round(1000 * audio.currentTime);
  const isAtEnd = audio.ended && clipIndex === clips.length - 1;
  const count = isAtEnd ? entries.length : countStarted(entries, timeMs);
  const hasNewEntry = count !== shownCount;
  while (shownCount < count) entries[shownCount++].element.classList.remove('future');
  while (shownCount > count) entries[--shownCount].element.classList.add('future');
  followLecture(timeMs, hasNewEntry);
  slider.value = timeMs;
  slider.setAttribute('aria-valuetext', formatTime(timeMs));
  setText(find('#time'), formatTime(timeMs) + ' / ' + formatTime(durationMs));
  setText(playButton, audio.paused ? 'Play' : 'Pause');
  cancelAnimationFrame(frameId);
  if (!audio.paused) frameId = requestAnimationFrame(render);
}

function setText(element, text) {
  if (element.textContent !== text) element.textContent = text;
}

function seekTo(timeMs, shouldPlay, tappedElement) {
  const index = Math.max(0, countStarted(clips, timeMs) - 1);
  if (index !== clipIndex) audio.src = sources[index];
  clipIndex = index;
  audio.currentTime = (timeMs - clips[index].startMs) / 1000;
  // The page of a tapped item stays in view until the next visit.
  currentVisit = tappedElement && visits[countStarted(visits, timeMs) - 1];
  isFollowing = !tappedElement;
  // A pause rejects the promise, and any other failure is also an error event.
  if (shouldPlay) audio.play().catch(() => {});
  render();
  isFollowing = true;
}

function findTappedElement({ target, clientX, clientY }) {
  const page = target.closest('section>svg');
  const candidates = [...(page ? page.querySelectorAll('[data-time]') : [])].map((element) => {
    const { left, right, top, bottom, width, height } = getBounds(element);
    const distancePx = Math.hypot(Math.max(left - clientX, 0, clientX - right), Math.max(top - clientY, 0, clientY - bottom));
    return { element, distancePx, area: width * height };
  });
  const [nearest] = candidates
    .filter(({ distancePx }) => distancePx <= TAP_RADIUS_PX)
    .sort((first, second) => first.distancePx - second.distancePx || first.area - second.area);
  return target.closest('[data-time]') || (nearest && nearest.element);
}

find('main').addEventListener('click', (event) => {
  const button = event.target.closest('[data-seek]');
  if (button) return seekTo(Number(button.dataset.seek), true);
  const element = getSelection().isCollapsed && findTappedElement(event);
  if (element) seekTo(Number(element.dataset.time), true, element);
});
playButton.addEventListener('click', () => {
  if (!audio.paused) audio.pause();
  else seekTo(audio.ended ? 0 : clips[clipIndex].startMs + 1000 * audio.currentTime, true);
});
slider.addEventListener('input', () => seekTo(Number(slider.value), !audio.paused));
speed.addEventListener('change', () => (audio.defaultPlaybackRate = audio.playbackRate = Number(speed.value)));
audio.addEventListener('ended', () => clipIndex + 1 < clips.length && seekTo(clips[clipIndex + 1].startMs, true));
audio.addEventListener('error', () => (find('#failure').hidden = false));
audio.addEventListener('seeking', () => (isFollowing = true));
for (const type of ['play', 'pause', 'seeking', 'timeupdate', 'ended']) audio.addEventListener(type, render);
for (const type of ['wheel', 'touchmove']) find('main').addEventListener(type, () => (isFollowing = false), { passive: true });

slider.max = durationMs;
for (const timeMs of flagTimesMs) {
  const marker = find('#track').appendChild(document.createElement('i'));
  marker.textContent = '⚑';
  marker.style.left = 'calc(6px + (100% - 16px) * ' + Math.min(1, timeMs / durationMs) + ')';
}
audio.controls = false;
find('#controls').hidden = false;
render();`;
