import { useLayoutEffect, useRef, useState } from 'react';

/** A ref for an element, and that element's size once it is laid out. */
export function useSize() {
  const element = useRef(null);
  const [size, setSize] = useState(null);
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([{ target }]) =>
      setSize({ width: target.offsetWidth, height: target.offsetHeight }),
    );
    observer.observe(element.current);
    return () => observer.disconnect();
  }, []);
  return [element, size];
}
