import type { LineTextProps } from '@/components/page/page-line';

/** A page has a hundred lines, and a plain element costs a third of what a `Text` does. */
export const LineText = ({ style, text, spans }: LineTextProps) => (
  <div
    dir="auto"
    style={{
      ...style,
      lineHeight: `${style.lineHeight}px`,
      transform: style.transform && `rotate(${style.transform[0]!.rotate})`,
      transformOrigin: style.transformOrigin?.map((length) => `${length}px`).join(' '),
      boxSizing: 'border-box',
      whiteSpace: 'pre',
      userSelect: 'none',
    }}
  >
    {text}
    {spans?.map((span, index) => (
      <span key={index} style={{ color: span.color }}>
        {span.text}
      </span>
    ))}
  </div>
);
