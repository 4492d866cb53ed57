-- A page of the schedule reads members in id order, and then the shifts of each in the period.
CREATE INDEX ON memberships (organization_id, id);
DROP INDEX memberships_organization_id_idx;
CREATE INDEX ON shifts (member_id, starts_on);
