export * from "../../collections";
