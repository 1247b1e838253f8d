/// <reference types="nativewind/types" />

declare module '*.css';

// Imported one by one, because Metro would bundle all thousand of them.
declare module 'iconsax-react-nativejs/dist/esm/*' {
  import type {Icon} from 'iconsax-react-nativejs';

  const icon: Icon;
  export default icon;
}
