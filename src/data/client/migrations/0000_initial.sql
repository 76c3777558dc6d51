CREATE TABLE `ascents` (
	`id` text PRIMARY KEY NOT NULL,
	`problemId` text NOT NULL,
	`date` text NOT NULL,
	`attempts` integer NOT NULL,
	`result` text NOT NULL,
	`note` text NOT NULL,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`problemId`) REFERENCES `problems`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "ascents_attempts" CHECK("ascents"."attempts" >= 1),
	CONSTRAINT "ascents_result" CHECK("ascents"."result" in ('sent', 'project')),
	CONSTRAINT "ascents_note" CHECK(length("ascents"."note") between 0 and 500),
	CONSTRAINT "ascents_dateFormat" CHECK("ascents"."date" is date("ascents"."date"))
);
--> statement-breakpoint
CREATE INDEX `ascents_problemId` ON `ascents` (`problemId`,`result`,`date`);--> statement-breakpoint
CREATE INDEX `ascents_date` ON `ascents` (`date`,`createdAt`);--> statement-breakpoint
CREATE TABLE `genRules` (
	`id` text PRIMARY KEY NOT NULL,
	`problemId` text NOT NULL,
	`kind` text NOT NULL,
	`payload` text NOT NULL,
	FOREIGN KEY (`problemId`) REFERENCES `problems`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "genRules_kind" CHECK("genRules"."kind" in ('forceHold', 'excludeHold', 'path', 'maxMoveDist', 'footRule', 'handDifficulty', 'footCount', 'footTypeOnly'))
);
--> statement-breakpoint
CREATE INDEX `genRules_problemId` ON `genRules` (`problemId`);--> statement-breakpoint
CREATE TABLE `holds` (
	`id` text PRIMARY KEY NOT NULL,
	`wallId` text NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`radius` real NOT NULL,
	`difficulty` integer NOT NULL,
	`defaultType` text,
	`deletedAt` integer,
	FOREIGN KEY (`wallId`) REFERENCES `walls`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "holds_radius" CHECK("holds"."radius" > 0),
	CONSTRAINT "holds_defaultType" CHECK("holds"."defaultType" in ('any', 'foot')),
	CONSTRAINT "holds_difficulty" CHECK("holds"."difficulty" between 1 and 5)
);
--> statement-breakpoint
CREATE INDEX `holds_wallId` ON `holds` (`wallId`);--> statement-breakpoint
CREATE TABLE `problemDrafts` (
	`id` text PRIMARY KEY NOT NULL,
	`wallId` text NOT NULL,
	`problemId` text,
	`values` text NOT NULL,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`wallId`) REFERENCES `walls`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`problemId`) REFERENCES `problems`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `problemDrafts_problemId_unique` ON `problemDrafts` (`problemId`);--> statement-breakpoint
CREATE INDEX `problemDrafts_wallId` ON `problemDrafts` (`wallId`);--> statement-breakpoint
CREATE TABLE `problemHolds` (
	`problemId` text NOT NULL,
	`holdId` text NOT NULL,
	`role` text NOT NULL,
	PRIMARY KEY(`problemId`, `holdId`),
	FOREIGN KEY (`problemId`) REFERENCES `problems`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`holdId`) REFERENCES `holds`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "problemHolds_role" CHECK("problemHolds"."role" in ('start', 'hand', 'foot', 'end'))
);
--> statement-breakpoint
CREATE INDEX `problemHolds_holdId` ON `problemHolds` (`holdId`);--> statement-breakpoint
CREATE TABLE `problemTags` (
	`problemId` text NOT NULL,
	`tagId` text NOT NULL,
	PRIMARY KEY(`problemId`, `tagId`),
	FOREIGN KEY (`problemId`) REFERENCES `problems`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tagId`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `problemTags_tagId` ON `problemTags` (`tagId`);--> statement-breakpoint
CREATE TABLE `problems` (
	`id` text PRIMARY KEY NOT NULL,
	`wallId` text NOT NULL,
	`name` text NOT NULL,
	`grade` integer NOT NULL,
	`isGradeManual` integer NOT NULL,
	`source` text NOT NULL,
	`genParams` text,
	`dirty` integer DEFAULT false NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`wallId`) REFERENCES `walls`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "problems_name" CHECK(length("problems"."name") between 1 and 60),
	CONSTRAINT "problems_source" CHECK("problems"."source" in ('generated', 'manual')),
	CONSTRAINT "problems_grade" CHECK("problems"."grade" between 0 and 12)
);
--> statement-breakpoint
CREATE INDEX `problems_wallId` ON `problems` (`wallId`);--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`normalizedName` text NOT NULL,
	CONSTRAINT "tags_name" CHECK(length("tags"."name") between 1 and 30)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_normalizedName_unique` ON `tags` (`normalizedName`);--> statement-breakpoint
CREATE TABLE `walls` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`imageUri` text,
	`thumbnailUri` text,
	`imageW` integer NOT NULL,
	`imageH` integer NOT NULL,
	`sourcePhoto` text,
	`corners` text NOT NULL,
	`heightM` real NOT NULL,
	`widthM` real NOT NULL,
	`angleDeg` integer NOT NULL,
	`status` text NOT NULL,
	`wizardStep` text NOT NULL,
	`shareCode` text,
	`createdAt` integer NOT NULL,
	CONSTRAINT "walls_name" CHECK(length("walls"."name") between 0 and 60),
	CONSTRAINT "walls_type" CHECK("walls"."type" in ('home', 'spray', 'board', 'training')),
	CONSTRAINT "walls_status" CHECK("walls"."status" in ('draft', 'ready')),
	CONSTRAINT "walls_ready" CHECK("walls"."status" = 'draft' or "walls"."name" <> ''),
	CONSTRAINT "walls_imageSize" CHECK("walls"."imageW" > 0 and "walls"."imageH" > 0),
	CONSTRAINT "walls_heightM" CHECK("walls"."heightM" between 1 and 10),
	CONSTRAINT "walls_widthM" CHECK("walls"."widthM" between 0.5 and 30),
	CONSTRAINT "walls_angleDeg" CHECK("walls"."angleDeg" between 0 and 70)
);
