import Icon from "./Icon";
import Row from "./Row";
import Tappable from "./Tappable";

/** A row for `<Card rows>`. With `onPress` it ends in a chevron, or in `trailing` if given. */
export default function MenuRow({
  icon,
  overline,
  title,
  titleLines,
  subtitle,
  value,
  danger,
  trailing,
  onPress,
  style,
  ...props
}) {
  const row = (
    <Row {...{ icon, overline, title, titleLines, subtitle, value, danger, style }}>
      {trailing ?? (onPress && !danger && <Icon name="chevron-right" size={13} color="textSoft" />)}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Tappable onPress={onPress} {...props}>
      {row}
    </Tappable>
  );
}
