alter table events drop nights;
