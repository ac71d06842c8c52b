export function getElement(id) {
  return document.getElementById(id);
}

export function cloneTemplate(id) {
  return getElement(id).content.firstElementChild.cloneNode(true);
}

/** Fills the `data-text` elements under `root`, and hides those whose text is empty. */
export function fillText(root, textsByName) {
  for (const [name, text] of Object.entries(textsByName)) {
    for (const element of root.querySelectorAll(`[data-text="${name}"]`)) {
      element.textContent = text ?? '';
      element.hidden = !text;
    }
  }
}

/** Shows or hides the `data-if` elements under `root`. */
export function toggleParts(root, visibilityByName) {
  for (const [name, isVisible] of Object.entries(visibilityByName)) {
    for (const element of root.querySelectorAll(`[data-if="${name}"]`)) {
      element.hidden = !isVisible;
    }
  }
}

/** Keeps each child that is unchanged, so that a poll takes away neither focus nor a tap. */
export function updateChildren(parent, nextChildren) {
  const children = [...parent.children];
  nextChildren.forEach((nextChild, index) => {
    if (index >= children.length) {
      parent.append(nextChild);
    } else if (!children[index].isEqualNode(nextChild)) {
      children[index].replaceWith(nextChild);
    }
  });
  children.slice(nextChildren.length).forEach(child => child.remove());
}
