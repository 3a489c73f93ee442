export * from "./assessKaizen";
export * from "./sumKaizens";
