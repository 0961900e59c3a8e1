import { unescape } from 'html-escaper';
import { useMemo } from 'react';
import { parse, SvgAst, type XmlAST } from 'react-native-svg';

export interface SvgPictureProps {
  /** Markup that the app drew itself, with any text in it escaped. */
  svg: string;
  width: number;
  height: number;
}

/** react-native-svg prints entities as they stand, and knows only the other name for a baseline. */
function forPhones(node: XmlAST): XmlAST {
  const { dominantBaseline, ...props } = node.props;
  return {
    ...node,
    props: dominantBaseline ? { ...props, alignmentBaseline: dominantBaseline } : props,
    children: node.children.map((child) =>
      typeof child === 'string' ? unescape(child) : forPhones(child),
    ),
  };
}

export function SvgPicture({ svg, width, height }: SvgPictureProps) {
  const ast = useMemo(() => parse(svg, forPhones), [svg]);
  return <SvgAst ast={ast} override={{ width, height }} />;
}
