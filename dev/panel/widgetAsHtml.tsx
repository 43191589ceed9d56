import { Children, type CSSProperties, isValidElement, type ReactNode } from "react";
import type { FlexWidgetStyle, TextWidgetProps } from "react-native-android-widget";

type Props = Partial<Omit<TextWidgetProps, "style">> & {
  style?: FlexWidgetStyle;
  children?: ReactNode;
};

/** Draws the widget's own element tree with HTML, close to how Android lays it out. */
export function widgetAsHtml(node: ReactNode): ReactNode {
  if (!isValidElement<Props>(node)) return null;
  const { style = {}, children, text, maxLines } = node.props;
  const {
    width,
    height,
    paddingHorizontal,
    paddingVertical,
    backgroundGradient: gradient,
    ...plain
  } = style;
  const css: CSSProperties = {
    display: children ? "flex" : "block",
    flexDirection: "column",
    boxSizing: "border-box",
    minWidth: 0,
    ...(plain as CSSProperties),
    width: width === "match_parent" ? "100%" : undefined,
    height: height === "match_parent" ? "100%" : undefined,
    paddingInline: paddingHorizontal,
    paddingBlock: paddingVertical,
    background: gradient && `linear-gradient(${gradient.from}, ${gradient.to})`,
    ...(maxLines === 1 && { whiteSpace: "nowrap", overflow: "hidden", textOverflow: "ellipsis" }),
  };
  return <div style={css}>{text ?? Children.map(children, widgetAsHtml)}</div>;
}
