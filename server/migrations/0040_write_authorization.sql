-- Returns a member's role, and the client's last write if its sequence is min_sequence or greater.
-- A VOLATILE function reads from a new snapshot. So the statement that locks a project can call it,
-- and see what committed while that lock was awaited.
CREATE FUNCTION authorize_write(workspace_id uuid, user_id uuid, client_id uuid, min_sequence bigint)
    RETURNS TABLE (role member_role, sequence bigint, project_id uuid, project_version bigint,
                   status integer, body text)
    LANGUAGE plpgsql VOLATILE ROWS 1 AS $$
BEGIN
    RETURN QUERY
    SELECT member.role, write.sequence, write.project_id, write.project_version, write.status, write.body
    FROM memberships AS member
    LEFT JOIN client_writes AS write
           ON write.user_id = member.user_id AND write.client_id = authorize_write.client_id
          AND write.sequence >= min_sequence
    WHERE member.workspace_id = authorize_write.workspace_id
      AND member.user_id = authorize_write.user_id;
END
$$;
