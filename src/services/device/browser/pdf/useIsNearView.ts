import { useEffect, useState, type RefObject } from 'react';

/** Whether the element lies within one screen of what its scrolling parent shows. */
export function useIsNearView(elementRef: RefObject<HTMLElement | null>): boolean {
  const [isNear, setIsNear] = useState(false);

  useEffect(() => {
    const element = elementRef.current;
    if (!element) return;

    const observer = new IntersectionObserver((changes) => setIsNear(changes.at(-1)?.isIntersecting === true), {
      root: element.parentElement,
      rootMargin: '100% 0px',
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, [elementRef]);

  return isNear;
}
