-- The runs that can hold a best time.
CREATE VIEW ranked_runs AS
SELECT * FROM runs
WHERE status = 'complete'
  AND quality_flags NOT LIKE '%"fewSamples"%'
  AND quality_flags NOT LIKE '%"wheelSlip"%';
--> statement-breakpoint
-- Only a run's name and note change after it is inserted, so there is no UPDATE trigger.
CREATE TRIGGER add_run_to_group AFTER INSERT ON runs
BEGIN
  INSERT OR IGNORE INTO run_groups (vehicle_id, from_speed, to_speed, unit, rollout_ft, run_count)
  VALUES (NEW.vehicle_id, NEW.from_speed, NEW.to_speed, NEW.unit, NEW.rollout_ft, 0);
  UPDATE run_groups
  SET run_count = run_count + 1,
    best_run_id = (
      SELECT id FROM ranked_runs
      WHERE vehicle_id = NEW.vehicle_id AND rollout_ft = NEW.rollout_ft
        AND from_speed = NEW.from_speed AND to_speed = NEW.to_speed AND unit = NEW.unit
      ORDER BY duration_ms, started_at LIMIT 1
    )
  WHERE vehicle_id = NEW.vehicle_id AND rollout_ft = NEW.rollout_ft
    AND from_speed = NEW.from_speed AND to_speed = NEW.to_speed AND unit = NEW.unit;
END;
--> statement-breakpoint
CREATE TRIGGER remove_run_from_group AFTER DELETE ON runs
BEGIN
  UPDATE run_groups
  SET run_count = run_count - 1,
    best_run_id = (
      SELECT id FROM ranked_runs
      WHERE vehicle_id = OLD.vehicle_id AND rollout_ft = OLD.rollout_ft
        AND from_speed = OLD.from_speed AND to_speed = OLD.to_speed AND unit = OLD.unit
      ORDER BY duration_ms, started_at LIMIT 1
    )
  WHERE vehicle_id = OLD.vehicle_id AND rollout_ft = OLD.rollout_ft
    AND from_speed = OLD.from_speed AND to_speed = OLD.to_speed AND unit = OLD.unit;
  DELETE FROM run_groups WHERE vehicle_id = OLD.vehicle_id AND run_count = 0;
END;
