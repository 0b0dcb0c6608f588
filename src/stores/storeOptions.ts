/** Options for `makeAutoObservable`: fields are observed by reference, and methods can be passed as callbacks. */
export const STORE_OPTIONS = { autoBind: true, deep: false };
