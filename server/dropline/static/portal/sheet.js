import { fillText, getElement } from '../shared/dom.js';
import { describeError } from './errorMessages.js';

/** A bottom sheet with a form. It stays open, with its input, until the submit succeeds. */
export class Sheet {
  #dialog;
  #onSubmit;

  constructor(id) {
    this.#dialog = getElement(id);
    this.form = this.#dialog.querySelector('form');
    this.form.querySelector('.close').addEventListener('click', () => this.#dialog.close());
    this.form.addEventListener('input', () => this.#clearErrors());
    this.form.addEventListener('submit', event => {
      event.preventDefault();
      this.#submit();
    });
  }

  /** `onSubmit` receives the form's values by name. An error that it throws is shown. */
  open(textsByName, onSubmit) {
    this.#onSubmit = onSubmit;
    this.form.reset();
    this.#clearErrors();
    fillText(this.form, textsByName);
    this.#dialog.showModal();
  }

  async #submit() {
    const button = this.form.querySelector('[type="submit"]');
    this.#clearErrors();
    button.disabled = true;
    try {
      await this.#onSubmit(Object.fromEntries(new FormData(this.form)));
      this.#dialog.close();
    } catch (error) {
      this.#showError(describeError(error));
    } finally {
      button.disabled = false;
    }
  }

  #showError({ field, message }) {
    const fieldError = this.form.querySelector(`[data-error="${field}"]`);
    const errorElement = fieldError ?? this.form.querySelector('[data-error="form"]');
    errorElement.textContent = message;
    errorElement.hidden = false;
    if (fieldError) {
      const input = this.form.elements[field];
      input.setAttribute('aria-invalid', 'true');
      input.focus();
    }
  }

  #clearErrors() {
    for (const errorElement of this.form.querySelectorAll('[data-error]')) {
      errorElement.hidden = true;
    }
    for (const input of this.form.elements) {
      input.removeAttribute('aria-invalid');
    }
  }
}
