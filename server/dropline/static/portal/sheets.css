.sheet {
  width: 100%;
  max-width: var(--page-width);
  max-height: none;
  margin: auto auto 0;
  padding: 0;
  border: 0;
  border-radius: 28px 28px 0 0;
  color: inherit;
  outline: 0;
  animation: slide-up 200ms ease-out;
}

.sheet::backdrop {
  background: rgb(26 26 26 / 45%);
}

@keyframes slide-up {
  from {
    translate: 0 100%;
  }
}

.sheet form {
  display: flex;
  flex-direction: column;
  max-height: calc(100dvh - 16px);
}

.sheet header {
  align-items: flex-start;
  padding: 20px 16px 12px 20px;
}

.sheet h2 {
  font-size: 1.25rem;
}

.button.close {
  flex: none;
  width: 44px;
  min-height: 44px;
  padding: 0;
  color: var(--text);
  background: var(--divider);
}

.fields,
.sheet footer {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
}

.fields {
  padding: 4px 20px;
  overflow-y: auto;
}

.sheet footer {
  padding: 16px 20px calc(16px + env(safe-area-inset-bottom));
}

.field {
  display: grid;
  grid-template-columns: 100%;
  gap: 6px;
}

.field > :is(label, p) {
  padding: 0 4px;
}

.field > label {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
}

.field > input,
.photo-picker {
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  color: inherit;
  font: inherit;
}

.field > input:focus,
.photo-picker:focus-within {
  outline: 2px solid var(--brand);
  outline-offset: -1px;
}

.field > input[aria-invalid] {
  outline: 2px solid var(--danger);
  outline-offset: -1px;
}

.field > .pin-input {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.6em;
  text-align: center;
  text-indent: 0.6em;
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}

.photo-picker {
  position: relative;
  border-style: dashed;
  color: var(--accent);
  font-weight: 600;
}

.photo-picker img {
  width: 56px;
  height: 56px;
  margin: 8px 0 8px -8px;
  border-radius: 10px;
  object-fit: cover;
}

.photo-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.choices label {
  min-height: 48px;
  padding: 0 12px;
  border-radius: 16px;
  cursor: pointer;
}

.choices label:has(:checked) {
  color: var(--accent);
  background: var(--accent-tint);
  font-weight: 600;
}

.choices input {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
