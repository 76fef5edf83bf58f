import createThemedStyles from './createThemedStyles';

// The web compiles a style sheet once, but converts an inline style again for every element.
function createColorStyles(property) {
  return createThemedStyles((colors) =>
    Object.fromEntries(
      Object.entries(colors).map(([name, value]) => [name, { [property]: value }]),
    ),
  );
}

export const useTextColorStyles = createColorStyles('color');
export const useBackgroundColorStyles = createColorStyles('backgroundColor');
