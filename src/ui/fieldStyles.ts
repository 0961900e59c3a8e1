import { makeStyles } from './theme';

export const useFieldStyles = makeStyles(({ colors, radii, size }) => ({
  box: {
    minHeight: size.primaryButton + 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  flagged: {
    borderColor: colors.notice,
    outlineColor: colors.notice,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  doubtful: { backgroundColor: colors.noticeSoft },
  focused: {
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -1,
  },
}));
