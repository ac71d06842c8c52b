.map {
  position: relative;
  flex: none;
  height: max(46dvh, 250px);
  overflow: hidden;
  background:
    linear-gradient(var(--border) 1px, transparent 1px) 0 0 / 32px 32px,
    linear-gradient(90deg, var(--border) 1px, transparent 1px) 0 0 / 32px 32px,
    var(--divider);
}

.map img,
.map .marker,
.map .route {
  position: absolute;
  top: 0;
  left: 0;
}

.route {
  width: 100%;
  height: 100%;
  fill: none;
  stroke: var(--brand);
  stroke-width: 3;
  stroke-linecap: round;
  stroke-dasharray: 1 8;
}

.marker {
  margin: -20px;
  border: 3px solid var(--surface);
  color: var(--surface);
  background: var(--text);
  box-shadow: 0 2px 8px rgb(0 0 0 / 25%);
}

.marker[data-marker='dropOff'] {
  background: var(--success);
}

.marker[data-marker='courier'] {
  background: var(--primary);
  box-shadow: 0 0 0 9px rgb(255 71 0 / 22%);
}

.attribution {
  position: absolute;
  right: 12px;
  bottom: 34px;
  padding: 1px 6px;
  border-radius: 6px;
  background: rgb(255 255 255 / 88%);
}

#offline {
  position: fixed;
  z-index: 1;
  inset: calc(12px + env(safe-area-inset-top)) 12px auto;
  max-width: calc(var(--page-width) - 24px);
  margin: 0 auto;
  box-shadow: var(--shadow);
}

main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding: calc(20px + env(safe-area-inset-top)) 20px calc(16px + env(safe-area-inset-bottom));
  background: var(--surface);
}

.map:not([hidden]) ~ main {
  margin-top: -28px;
  padding-top: 20px;
  border-radius: 28px 28px 0 0;
  box-shadow: 0 -4px 16px rgb(0 0 0 / 7%);
}

.reference {
  max-width: 42%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.headline p {
  margin-top: 4px;
}

.outcome {
  flex: none;
  padding: 40px 0 24px;
}

.outcome h1 {
  font-size: 1.5rem;
}

.panel {
  padding: 12px;
  border-radius: 16px;
  background: var(--background);
}

.pin {
  flex-wrap: wrap;
  padding: 12px 12px 12px 16px;
  border-radius: 16px;
}

.pin .grow {
  min-width: 120px;
}

.pin .caption {
  color: inherit;
}

.pin-digits {
  display: flex;
  gap: 4px;
}

.pin-digits span {
  width: 1.45em;
  padding: 6px 0;
  border-radius: 10px;
  color: var(--text);
  background: var(--surface);
  font-size: 1.5rem;
  font-weight: 700;
  text-align: center;
}

.timeline {
  padding: 0 0 0 2px;
  list-style: none;
}

.timeline li {
  position: relative;
  min-height: 38px;
  font-size: 0.875rem;
  font-weight: 600;
}

.timeline li + li::before {
  position: absolute;
  bottom: calc(50% + 10px);
  left: 9px;
  width: 2px;
  height: calc(100% - 20px);
  background: var(--primary);
  content: '';
}

.timeline .disc {
  width: 20px;
  height: 20px;
  color: var(--surface);
  background: var(--primary);
}

.timeline time {
  font-weight: 400;
}

.timeline .current .disc {
  border: 5px solid var(--brand);
  background: var(--surface);
}

.timeline .upcoming {
  color: var(--muted);
  font-weight: 400;
}

.timeline .upcoming .disc {
  border: 2px solid var(--border);
  background: var(--surface);
}

.timeline li.upcoming::before {
  background: var(--border);
}

.timeline .stopped .disc {
  background: var(--muted);
}

footer {
  margin-top: auto;
  text-align: center;
}
