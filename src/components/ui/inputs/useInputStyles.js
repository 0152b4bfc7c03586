// The outline that text inputs and pickers share.
import { radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';

export const useInputStyles = paletteStyles((palette) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space[4],
    paddingLeft: space[12],
    paddingRight: space[8],
    borderRadius: radii.medium,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  flushLeft: { paddingLeft: 0 },
  flushRight: { paddingRight: 0, gap: 0 },
  focused: { borderColor: palette.brand },
  invalid: { borderColor: palette.label },
  content: { flex: 1, minWidth: 0, paddingVertical: space[12] },
  choice: { flexShrink: 1, paddingVertical: space[8] },
}));
