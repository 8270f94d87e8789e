import {
  Fragment,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type Ref,
} from 'react';
import type { BoxProps, LettersProps, OnLayout, TargetProps } from './elements';
import { idOfHint } from './platform.web';

// Plain HTML, styled by theme/browser.css. react-native-web's View, Text and Pressable each sort
// through every prop, style and gesture that they might be given, which was most of a tap's time.

const layoutHandlers = new WeakMap<Element, OnLayout>();
const resizes = new ResizeObserver((entries) => {
  for (const { target, borderBoxSize } of entries) {
    const [{ inlineSize, blockSize }] = borderBoxSize as [ResizeObserverSize];
    const layout = { width: Math.round(inlineSize), height: Math.round(blockSize) };
    layoutHandlers.get(target)?.({ nativeEvent: { layout } });
  }
});

/** A ref that reports its element's size. The browser has just laid it out, so this costs nothing. */
function useMeasured(onLayout: OnLayout | undefined) {
  const ref = useRef<HTMLDivElement>(null);
  const isMeasured = onLayout !== undefined;
  useLayoutEffect(() => {
    if (ref.current && onLayout) layoutHandlers.set(ref.current, onLayout);
  }, [onLayout]);
  useLayoutEffect(() => {
    const element = ref.current;
    if (!element || !isMeasured) return undefined;
    resizes.observe(element);
    return () => resizes.unobserve(element);
  }, [isMeasured]);
  return ref;
}

function MeasuredBox({ onLayout, ...html }: { onLayout: OnLayout }) {
  return <div {...html} ref={useMeasured(onLayout)} />;
}

export function Box({ className = '', onLayout, ...rest }: BoxProps) {
  const html = { ...(rest as object), className: `box ${className}` };
  return onLayout ? <MeasuredBox {...html} onLayout={onLayout} /> : <div {...html} />;
}

const joinAtSoftHyphens = (parts: string[]) =>
  parts.map((part, index) => (
    <Fragment key={index}>
      {index > 0 && <span data-soft-hyphen />}
      {part}
    </Fragment>
  ));

export function Letters(props: LettersProps) {
  const { text, language, headingLevel, className, style, onLayout, ref } = props;
  const element = useMeasured(onLayout);
  useImperativeHandle(ref, () => element.current as never, [element]);
  const Tag = headingLevel ? (`h${headingLevel}` as const) : 'div';
  return (
    <Tag
      ref={element}
      lang={language}
      className={`letters ${className}`}
      style={{ ...style, lineHeight: `${style.lineHeight}px`, fontVariant: style.fontVariant?.[0] }}
    >
      {typeof text === 'string' ? text : joinAtSoftHyphens(text)}
    </Tag>
  );
}

const ARROW_STEPS = new Map([
  ['ArrowDown', 1],
  ['ArrowRight', 1],
  ['ArrowUp', -1],
  ['ArrowLeft', -1],
]);

function stepWithinGroup(event: KeyboardEvent<HTMLElement>): void {
  const step = ARROW_STEPS.get(event.key);
  if (!step) return;
  event.preventDefault();
  const control = event.currentTarget;
  const group = control.closest('[role=radiogroup], [role=tablist]');
  const members = [...(group?.querySelectorAll<HTMLElement>(`[role=${control.role}]`) ?? [])];
  const next = members.at((members.indexOf(control) + step) % members.length);
  next?.focus();
  if (control.role === 'radio') next?.click();
}

export function Target(props: TargetProps) {
  const { hint, href, language: _language, ring, className, onPress, ref, ...rest } = props;
  const html = {
    ...rest,
    ref: ref as Ref<never>,
    'aria-describedby': idOfHint(hint),
    'data-ring': ring,
    className: `box target ${className}`,
    // Left alone, Safari's Tab key passes over buttons and links.
    tabIndex: 0,
    onClick: onPress,
  };
  if (href !== undefined) {
    // Leaving the page would end a running trip.
    const newTab = href.startsWith('http') && { target: '_blank', rel: 'noreferrer' };
    return <a {...html} {...newTab} href={href} />;
  }
  const isInGroup = rest.role === 'radio' || rest.role === 'tab';
  return <button {...html} type="button" onKeyDown={isInGroup ? stepWithinGroup : undefined} />;
}
