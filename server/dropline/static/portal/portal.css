.shift {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.top-bar {
  padding: calc(20px + env(safe-area-inset-top)) 16px 16px;
  border-radius: 0 0 28px 28px;
  color: var(--surface);
  background: var(--primary);
}

.avatar {
  width: 44px;
  height: 44px;
  color: var(--accent);
  background: var(--surface);
}

.fleet-name {
  font-size: 0.75rem;
}

.shift-control {
  margin-top: 16px;
  padding: 10px 14px 10px 20px;
  border-radius: 24px;
  color: var(--text);
  background: var(--surface);
  cursor: pointer;
}

.shift-control .caption {
  display: block;
}

.switch {
  flex: none;
  width: 52px;
  height: 32px;
  padding: 3px;
  border-radius: 16px;
  background: #8a919c;
  appearance: none;
  cursor: inherit;
  transition: background 150ms;
}

.switch::before {
  display: block;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  background: var(--surface);
  content: '';
  transition: translate 150ms;
}

.switch:checked {
  background: var(--success);
}

.switch:checked::before {
  translate: 20px;
}

.switch:disabled {
  opacity: 0.45;
}

.content,
#stops,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.content {
  flex: 1;
  padding: 16px 16px calc(24px + env(safe-area-inset-bottom));
}

#stops {
  min-width: 0;
  padding: 0;
  border: 0;
}

.list-title {
  align-items: baseline;
  padding: 0 4px;
}

.list-title h2 {
  font-size: 1.25rem;
}

.card {
  padding: 16px;
  border: 1px solid rgb(0 0 0 / 5%);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.chips {
  flex-wrap: wrap;
  gap: 6px;
}

.stop-header {
  align-items: flex-start;
  gap: 4px;
}

.stop-header .chip {
  padding-inline: 8px;
}

.status {
  flex: none;
}

.place {
  position: relative;
  align-items: flex-start;
}

.place[data-if]::after {
  position: absolute;
  top: 44px;
  bottom: -8px;
  left: 19px;
  border-left: 2px dotted var(--border);
  content: '';
}

.late {
  color: var(--danger);
  font-weight: 600;
}

.parcel {
  gap: 8px;
  padding: 10px 12px;
  border-radius: 16px;
  background: var(--background);
  white-space: pre-line;
}

.links,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions .button:not(.secondary) {
  flex: 1 0 auto;
}

.button.outline {
  flex: 1 0 auto;
  gap: 6px;
  min-height: 44px;
  padding: 8px 10px;
  border: 1px solid var(--border);
  color: var(--text);
  background: var(--surface);
  font-size: 0.875rem;
}

.button.outline svg {
  color: var(--brand);
}

.skeleton-bar {
  height: calc(156px + env(safe-area-inset-top));
}

.skeleton span {
  height: 48px;
  border-radius: 16px;
  background: var(--divider);
  animation: pulse 900ms infinite alternate;
}

.skeleton span:first-child {
  width: 40%;
  height: 26px;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}

.toast {
  position: fixed;
  inset: calc(12px + env(safe-area-inset-top)) 16px auto;
  width: fit-content;
  max-width: min(100% - 32px, var(--page-width));
  margin: 0 auto;
  padding: 12px 20px;
  border-radius: 24px;
  color: var(--surface);
  background: var(--text);
  box-shadow: 0 4px 16px rgb(0 0 0 / 20%);
  font-size: 0.875rem;
  font-weight: 600;
  pointer-events: none;
}

.toast:empty {
  opacity: 0;
}
