// The outline that text inputs and pickers share.
import { radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';

export const useInputStyles = paletteStyles((palette) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space[8],
    paddingHorizontal: space[12],
    borderRadius: radii.medium,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.brand },
  invalid: { borderColor: palette.label },
  content: { flex: 1, minWidth: 0, paddingVertical: space[12] },
  choice: { flexShrink: 1, paddingVertical: space[8] },
}));
